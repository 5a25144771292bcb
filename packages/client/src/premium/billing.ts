import type { Receipt } from '@asthma-diary/core/api/premium';

export interface Purchase extends Receipt {
  /** Waiting for a parent's approval or a slow payment. */
  pending: boolean;
  /** Tells the store that it was delivered. Until then the store offers it again at each start. */
  finish(): Promise<void>;
}

/** The port to a store, for the one product. Every call throws if the store cannot be reached. */
export interface Billing {
  isSandbox: boolean;
  /** As the store writes it, with its currency. */
  price(): Promise<string>;
  buy(): Promise<'bought' | 'pending' | 'cancelled'>;
  /** What the store's account owns. A refunded purchase is not among them. */
  purchases(): Promise<Purchase[]>;
  /** Fetches the purchases anew, which may ask for the store's password. */
  restore(): Promise<void>;
  /** For a purchase that ends by itself, such as one that was pending. Returns the function that stops it. */
  onPurchase(listener: () => void): () => void;
}
