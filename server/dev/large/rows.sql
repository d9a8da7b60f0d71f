-- One row per person. Ages span two years and are denser towards today.
CREATE TEMPORARY TABLE people (
    number integer PRIMARY KEY,
    contact_id uuid DEFAULT gen_random_uuid(),
    conversation_id uuid DEFAULT gen_random_uuid(),
    first_name text,
    last_name text,
    seen_at timestamptz,
    stage_position integer
) ON COMMIT DROP;

INSERT INTO people (number, first_name, last_name, seen_at, stage_position)
SELECT number,
    first_names[1 + floor(random() * cardinality(first_names))],
    last_names[1 + floor(random() * cardinality(last_names))],
    now() - interval '2 hours' - interval '730 days' * power(random(), 1.5),
    width_bucket(random(), ARRAY[0.36, 0.54, 0.66, 0.70]::float[])
FROM generate_series(0, :lead_count - 1) AS number,
    CAST(:first_names AS text[]) AS first_names,
    CAST(:last_names AS text[]) AS last_names;

ANALYZE people;

INSERT INTO contacts (id, workspace_id, social_user_id, handle, name, email, search_text,
    profile_fetched_at, lifetime_value_minor, order_count, first_seen_at, last_event_at)
SELECT contact_id, :workspace_id, 7000000000000000 + number, handle, name, email,
    lower(concat_ws(' ', handle, name, email)), seen_at, 0, 0, seen_at, seen_at + interval '1 hour'
FROM people, LATERAL (
    SELECT lower(first_name || (ARRAY['.', '_', ''])[1 + number % 3] || last_name || number % 97) AS handle,
        first_name || ' ' || last_name AS name,
        CASE WHEN stage_position > 0
            THEN lower(first_name || '.' || last_name || number || '@example.com') END AS email
) AS profile;

INSERT INTO leads (id, workspace_id, contact_id, stage_id, source, keyword, created_at, stage_changed_at)
SELECT gen_random_uuid(), :workspace_id, contact_id, stages.id,
    CASE WHEN number % 11 < 7 THEN 'comment_keyword'
        ELSE (ARRAY['dm', 'dm', 'story_reply', 'web_signup'])[number % 11 - 6] END,
    (ARRAY['GUIDE', 'GUIDE', 'GUIDE', 'GUIDE', 'RESCUE', 'RESCUE', 'BAGEL'])[1 + number % 11],
    seen_at, seen_at + interval '30 minutes'
FROM people JOIN stages ON stages.workspace_id = :workspace_id AND stages.position = stage_position;

INSERT INTO tags (workspace_id, contact_id, name, created_at)
SELECT :workspace_id, contact_id, tag.name, seen_at
FROM people JOIN (VALUES ('beginner', 5), ('winter launch', 13), ('baker', 31), ('vip', 211))
    AS tag (name, period) ON number % period = 0;

INSERT INTO conversations (id, workspace_id, contact_id, archived, automation_state,
    last_message_at, last_inbound_at, reply_requested_at, last_reply_at)
SELECT conversation_id, :workspace_id, contact_id, number % 5 = 4,
    CASE WHEN number % 23 = 0 THEN 'stopped' ELSE 'none' END,
    seen_at + interval '1 hour', seen_at + interval '1 hour', seen_at + interval '1 hour',
    seen_at + interval '50 minutes'
FROM people WHERE number < :lead_count / 2;

-- Rows of different people interleave on disk, as in a live database. Every hundredth row
-- belongs to one of ten people with a long history.
INSERT INTO messages (id, workspace_id, conversation_id, direction, text, sent_at, status)
SELECT gen_random_uuid(), :workspace_id, conversation_id,
    CASE WHEN turn % 2 = 0 THEN 'in' ELSE 'out' END,
    (ARRAY['Does the course cover rye starters?', 'It does! Module 3 is all about rye.',
        'My loaf came out flat again, what am I doing wrong?',
        'Give it two more hours in a warm spot before you shape it.'])[1 + turn % 4],
    seen_at + interval '1 hour' - interval '2 minutes' * turn - interval '1 microsecond' * row_index,
    'sent'
FROM generate_series(0, :lead_count * 10 - 1) AS row_index,
    LATERAL (SELECT row_index / (:lead_count / 2) AS turn) AS turns,
    people
WHERE number = CASE WHEN row_index % 100 = 99 THEN row_index / 100 % 10
    ELSE (row_index + turn) % (:lead_count / 2) END;

INSERT INTO timeline_events (id, workspace_id, contact_id, type, at, ref_id, summary, detail,
    is_outbound)
SELECT gen_random_uuid(), :workspace_id, contact_id,
    (ARRAY['dm', 'web_visit', 'dm', 'email_opened', 'comment'])[1 + turn % 5],
    seen_at + interval '1 hour' - interval '5 minutes' * turn - interval '1 microsecond' * row_index,
    lpad(row_index::text, 12, '0'),
    (ARRAY['Sent a DM', 'Visited the sales page', 'You replied', 'Opened an email',
        'Commented GUIDE'])[1 + turn % 5],
    (ARRAY['Does the course cover rye starters?', '/sourdough-course',
        'It does! Module 3 is all about rye.', 'Your starter guide', 'GUIDE please!'])[1 + turn % 5],
    turn % 5 = 2
FROM generate_series(0, :lead_count * 10 - 1) AS row_index,
    LATERAL (SELECT row_index / :lead_count AS turn) AS turns,
    people
WHERE number = CASE WHEN row_index % 100 = 99 THEN row_index / 100 % 10
    ELSE (row_index + turn) % :lead_count END;

INSERT INTO products (id, workspace_id, external_id, name, price_minor, snapshot_at)
SELECT gen_random_uuid(), :workspace_id, 'product-' || ordinality - 1, name, ordinality * 2400 - 500, now()
FROM unnest(ARRAY['Starter Rescue Kit', 'Weekend Bakes', 'Rye Masterclass', 'Sourdough Course',
    'Micro-Bakery Workshop']) WITH ORDINALITY AS name;

-- The leads in Bought place all orders, at a time between their first event and now.
WITH buyers AS (
    SELECT contact_id, seen_at, row_number() OVER () - 1 AS buyer_index
    FROM people WHERE stage_position = 4
)
INSERT INTO orders (id, workspace_id, contact_id, product_id, external_id, gross_minor, fee_minor,
    tax_minor, refund_minor, paid_at, snapshot_at)
SELECT gen_random_uuid(), :workspace_id, contact_id, products.id, 'order-' || row_index, price_minor,
    price_minor * 3 / 100 + 30,
    CASE WHEN row_index % 29 = 0 THEN 0 ELSE price_minor / 12 END,
    CASE WHEN row_index % 29 = 0 THEN price_minor ELSE 0 END,
    seen_at + (now() - seen_at) * power(random(), 3), now()
FROM generate_series(0, :lead_count - 1) AS row_index
JOIN buyers ON buyer_index = row_index % (SELECT count(*) FROM buyers)
JOIN products ON products.workspace_id = :workspace_id AND products.external_id = 'product-' || row_index % 7 % 5;

INSERT INTO order_deliveries (workspace_id, order_external_id, email_opened, download_used)
SELECT workspace_id, external_id, true, random() < 0.85
FROM orders WHERE workspace_id = :workspace_id AND random() < 0.9;

UPDATE contacts SET lifetime_value_minor = totals.net_minor, order_count = totals.order_count
FROM (
    SELECT contact_id, sum(net_minor) AS net_minor, count(*) AS order_count
    FROM orders WHERE workspace_id = :workspace_id GROUP BY contact_id
) AS totals
WHERE contacts.id = totals.contact_id;

INSERT INTO funnel_days (workspace_id, day, product_external_id, page_views, checkouts_started)
SELECT orders.workspace_id, paid_at::date, products.external_id, count(*) * 21, count(*) * 5 / 2
FROM orders JOIN products ON products.id = product_id
WHERE orders.workspace_id = :workspace_id GROUP BY 1, 2, 3;
