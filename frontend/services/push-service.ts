export interface ArrivalNotice {
  passId: string;
  title: string;
  body: string;
}

/** The place for a push vendor. Without one, a notice is raised by the running app itself. */
export interface PushService {
  /** Null when notifications are refused or do not exist here. */
  register(): Promise<string | null>;
  onOpen(handler: (passId: string) => void): () => void;
  present(notice: ArrivalNotice): Promise<void>;
  /** Takes one pass's notice away, or all of them. */
  withdraw(passId?: string): void;
}
