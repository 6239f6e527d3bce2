import Bugsnag from '@bugsnag/react-native';
import { ApiError } from '../api/ApiError';
import type { CrashReporter } from '../ports/crashes';

/** The key and the other options come from the native side, which starts first. */
export function startBugsnag(): CrashReporter {
  Bugsnag.start({
    // Automatic breadcrumbs quote addresses and console lines, which can hold a searched name.
    onBreadcrumb: breadcrumb => breadcrumb.type === 'manual',
    // The server's wording of a refusal can name a child.
    onError({ originalError, errors: [error] }) {
      if (error && originalError instanceof ApiError)
        error.errorMessage = originalError.code;
    },
  });
  return {
    report: error => Bugsnag.notify(error),
    failedCall: call => Bugsnag.leaveBreadcrumb('Failed call', call, 'manual'),
  };
}
