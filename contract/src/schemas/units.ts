import { array, object, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { optionalText, requiredText, sent } from './fields';

export const CLAIM_STATUSES = ['open', 'in_review', 'resolved', 'rejected'] as const;
export const REQUEST_STATUSES = ['pending', 'accepted', 'declined'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const memberInput = object({
  name: requiredText(),
  relation: requiredText(),
  plate: optionalText(),
});
export type MemberInput = InferType<typeof memberInput>;
export const memberChanges = memberInput.partial();

export const member = object({
  id: sent.text,
  name: sent.text,
  relation: sent.text,
  plate: sent.maybeText,
});
export type Member = InferType<typeof member>;

export const messageInput = object({ body: requiredText(LIMITS.longText) });
export const answerInput = object({ reply: optionalText(LIMITS.longText) });

const message = object({
  id: sent.text,
  author_name: sent.maybeText,
  from_administrator: sent.flag,
  body: sent.text,
  at: sent.text,
});
export type Message = InferType<typeof message>;

export const claim = object({
  id: sent.text,
  title: sent.text,
  status: sent.oneOf(CLAIM_STATUSES),
  updated_at: sent.text,
});
export type Claim = InferType<typeof claim>;

export const tenantRequest = object({
  id: sent.text,
  tenant_name: sent.text,
  subject: sent.text,
  body: sent.text,
  status: sent.oneOf(REQUEST_STATUSES),
  resident_reply: sent.maybeText,
  updated_at: sent.text,
});
export type TenantRequest = InferType<typeof tenantRequest>;

const thread = { messages: array(message).defined() };
export const claimDetail = claim.shape(thread);
export const requestDetail = tenantRequest.shape(thread);
export type ClaimDetail = InferType<typeof claimDetail>;
export type RequestDetail = InferType<typeof requestDetail>;
