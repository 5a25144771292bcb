-- Purchases that a store has confirmed. The proof is kept, to ask again whether it was refunded.
CREATE TABLE purchases (
  user_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purchase_key text NOT NULL,
  store        text NOT NULL,
  proof        text NOT NULL,
  confirmed_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, purchase_key)
);
CREATE INDEX ON purchases (purchase_key);
CALL own_rows_only('purchases');
