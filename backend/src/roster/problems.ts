import { causeText, translator, type FieldProblem } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { Refusal } from '../support/refusal';

const LISTED = 100;

export class RosterRefusal extends Refusal {
  constructor(readonly problems: FieldProblem[]) {
    super('invalid_input', { fields: problems.slice(0, LISTED) });
    const t = translator('en');
    this.message = [...this.lines(t), t('roster.refused')].join('\n');
  }

  lines(t: TFunction): string[] {
    const inFileOrder = [...this.problems].sort((a, b) => (a.line ?? 0) - (b.line ?? 0));
    const lines = inFileOrder.slice(0, LISTED).map((problem) => {
      const { line, field } = problem;
      const place = [line && t('roster.line', { line }), field !== 'file' && field]
        .filter(Boolean)
        .join(', ');
      return (place && `${place}: `) + causeText(t, problem);
    });
    const number = this.problems.length - lines.length;
    return number > 0 ? [...lines, t('roster.more', { number })] : lines;
  }
}

export const fileRefusal = (problem: Omit<FieldProblem, 'field'>): RosterRefusal =>
  new RosterRefusal([{ field: 'file', ...problem }]);
