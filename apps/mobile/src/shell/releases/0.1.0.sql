CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO key_values VALUES ('departures', '[]');
INSERT INTO key_values VALUES ('known-account', '{"account":{"id":"account-1","email":"made-up@example.com","name":"Made-up Holder","role":"customer","language":"en","biometricEnabled":false},"sessionId":"session-account-1","biometrics":false}');
INSERT INTO key_values VALUES ('device-id', '"f295261d-0fdd-4dfb-9abe-e83a7e1fc97d"');
INSERT INTO key_values VALUES ('saved-cards', '[{"accountId":"account-1","policyId":"p1","updatedAt":"2027-01-06T08:48:36.370Z","cards":[{"id":"c1","policyId":"p1","vehicleId":"v1","effective":"2027-01-01","expires":"2028-01-01","pdfUrl":"/api/v1/card.pdf","version":"one","form":"standard","stateName":"Connecticut","policyNumber":"PA-1","insurer":{"legalName":"Example Mutual","naic":"00000","claimsPhone":"800-555-0111"},"insured":{"name":"Made-up Holder","address":"5 Test Lane"},"vehicle":{"name":"2019 Honda Accord","vin":"1HGCV1F30KA000001"},"notice":{"en":"Keep this card.","es":"Guarde esta tarjeta."},"cachedPath":"id-cards/c1-one.pdf"}]}]');
CREATE TABLE cached_queries (
      account_id TEXT NOT NULL,
      query_key TEXT NOT NULL,
      data TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      app_version TEXT NOT NULL,
      PRIMARY KEY (account_id, query_key)
    );
CREATE TABLE outbox (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      account_id TEXT,
      lane TEXT NOT NULL,
      kind TEXT NOT NULL,
      body TEXT NOT NULL,
      queued_at TEXT NOT NULL,
      failures INTEGER NOT NULL DEFAULT 0,
      parked INTEGER NOT NULL DEFAULT 0,
      refusal TEXT NOT NULL DEFAULT 'null'
    );
INSERT INTO outbox VALUES (1, '87b8f034-5b0c-4243-8e3a-6ec96421fc3b', NULL, '87b8f034-5b0c-4243-8e3a-6ec96421fc3b', 'report', '{"policyNumber":"PA-1","lossAt":"2027-01-06T08:48:36.408Z","writtenAt":"2027-01-06T08:48:36.408Z","lossType":"collision","locationText":"Hartford, CT","description":"Rear-ended at a red light","injuries":false,"reporterName":"Made-up Reporter","reporterPhone":"860-555-0142","reporterRole":"insured"}', '2027-01-06T08:48:36.408Z', 0, 0, 'null');
CREATE TABLE filed_reports (
      report_id TEXT PRIMARY KEY,
      account_id TEXT,
      token TEXT,
      claim TEXT NOT NULL
    );
PRAGMA user_version = 1;
