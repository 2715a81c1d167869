from keyhall.core.migrations import upgrade_database

INSERT_PHRASING = """
    WITH author AS (
        INSERT INTO profiles (id, email, name, title, role, active, created_at)
        VALUES (gen_random_uuid(), 'al@example.com', 'Al', '', 'admin', true, now()) RETURNING id
    ), article AS (
        INSERT INTO articles (id, title, body, excerpt, topic, published, archived, revision,
            author_id, created_at, updated_at)
        SELECT id, 'Splits', '70/30', '', 'commissions', true, false, 1, id, now(), now()
        FROM author RETURNING id
    )
    INSERT INTO article_phrasings (id, article_id, text, created_at)
    SELECT id, id, 'My CUT?', now() FROM article
"""


def test_upgrade_gives_existing_phrasings_a_question_key(empty_engine):
    upgrade_database(empty_engine, "compliance")
    with empty_engine.begin() as connection:
        connection.exec_driver_sql(INSERT_PHRASING)

    upgrade_database(empty_engine)

    with empty_engine.connect() as connection:
        key, expected_key = connection.exec_driver_sql(
            "SELECT question_key, md5(split_words('my cut')) FROM article_phrasings"
        ).one()
    assert key == expected_key
