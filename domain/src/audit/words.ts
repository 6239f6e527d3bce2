import type { Language } from '../core/language';
import { AUDIT_ACTIONS, type AuditAction } from './actions';
import { AUDIT_FACTS, type AuditFacts } from './facts';

const FACT_NAMES = Object.keys(AUDIT_FACTS) as (keyof AuditFacts)[];

/** An entry's title, and a line for each fact that it changed. */
export function wordAuditEntry(
  entry: { action: AuditAction; before: AuditFacts; after: AuditFacts },
  language: Language,
) {
  const korean = language === 'ko';
  const [topic, ...titles] = AUDIT_ACTIONS[entry.action];
  const changes = FACT_NAMES.map(name => {
    const [en, ko, show] = AUDIT_FACTS[name];
    const shown = ({ [name]: value = null }: AuditFacts) =>
      value === null || value === '' ? null : show(value as never, language);
    return {
      label: korean ? ko : en,
      before: shown(entry.before),
      after: shown(entry.after),
    };
  });
  return {
    topic,
    title: titles[korean ? 1 : 0],
    changes: changes.filter(({ before, after }) => before !== after),
  };
}
