import type { InputOf, ReplyOf, RouteName, Routes } from '@estate-pass/contract';
import type { Platform, Work } from '../platform/platform';
import type { Patience } from '../support/patience';
import type { Guard, Resident } from './queries/actors';
import type { SignedIn } from './queries/sessions';

export interface Caller {
  address: string;
  patience: Patience;
}

interface ActorFor {
  resident: SignedIn & Resident;
  guard: SignedIn & Guard;
  member: SignedIn;
}

/** A public route opens its own transactions, since it hashes a password between them. */
type Handler<Name extends RouteName, Role = Routes[Name]['role']> = Role extends keyof ActorFor
  ? (work: Work, actor: ActorFor[Role], input: InputOf<Name>) => Promise<ReplyOf<Name>>
  : (platform: Platform, caller: Caller, input: InputOf<Name>) => Promise<ReplyOf<Name>>;

export type Handlers = { [Name in RouteName]: Handler<Name> };
