import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../ports/crashes';

/** The key and the options come from the native side, which starts first. */
export function startBugsnag(): CrashReporter {
  Bugsnag.start({
    // Automatic breadcrumbs quote addresses and console lines, which can hold a searched name.
    onBreadcrumb: breadcrumb => breadcrumb.type === 'manual',
  });
  return {
    report: error => Bugsnag.notify(error),
    failedCall: call => Bugsnag.leaveBreadcrumb('Failed call', call, 'manual'),
  };
}
