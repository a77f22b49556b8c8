import { causeText, errorText, type FieldProblem } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import type { Refusal } from '../support/refusal';
import { html, type Content, type Html } from './html';

/** A form as it came back: what was typed, and why it was refused. */
export interface FormState {
  t: TFunction;
  values?: Record<string, unknown>;
  refusal?: Refusal;
}

export interface Field {
  name: string;
  label: string;
  type?: 'text' | 'email' | 'password' | 'date' | 'file' | 'search' | 'textarea';
  options?: readonly { value: string; label: string }[];
  value?: string;
  autocomplete?: string;
  optional?: boolean;
}

export function field({ t, values, refusal }: FormState, spec: Field): Html {
  const { name, label, type = 'text', options, autocomplete = 'off', optional } = spec;
  const typed = values?.[name];
  const value =
    type === 'password' || type === 'file'
      ? ''
      : typeof typed === 'string'
        ? typed
        : (spec.value ?? '');
  const problem = refusal?.details?.fields?.find((one) => one.field === name);
  const attributes = html`name="${name}" ${!optional && 'required'}
  ${problem && html`aria-invalid="true" autofocus`}`;

  function control(): Html {
    if (type === 'textarea') return html`<textarea ${attributes} rows="3">${value}</textarea>`;
    if (!options)
      return html`<input
        ${attributes}
        type="${type}"
        value="${value}"
        autocomplete="${autocomplete}"
      />`;
    return html`<select ${attributes}>
      ${options.map((option) => html`<option value="${option.value}" ${option.value === value && 'selected'}>${option.label}</option>`)}
    </select>`;
  }

  return html`<div class="field">
    <label class="field"><span class="label">${label}</span>${control()}</label>
    ${problem && html`<span class="problem">${causeText(t, problem)}</span>`}
  </div>`;
}

/** `unshown` are the problems whose fields are not on the page. */
export function refusalNotice({ t, refusal }: FormState, unshown: FieldProblem[] = []): Content {
  const causes = unshown.map((problem) => ` ${causeText(t, problem)}`);
  return refusal && html`<p class="notice stop" role="alert">${errorText(t, refusal)}${causes}</p>`;
}

export const credentialFields = (t: TFunction): Field[] => [
  { name: 'email', label: t('field.email'), type: 'email', autocomplete: 'username' },
  {
    name: 'password',
    label: t('field.password'),
    type: 'password',
    autocomplete: 'current-password',
  },
];
