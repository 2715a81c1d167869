from tests.features.feed.factories import cast_vote, create_poll, create_post


def test_vote_sends_totals_to_every_socket(agent_client, staff_client, staff, connect_socket):
    poll = create_poll(staff)
    sockets = [connect_socket(agent_client), connect_socket(staff_client)]

    cast_vote(agent_client, poll, 1)

    for socket in sockets:
        options = socket.receive("poll:update")["pollOptions"]
        assert [option["voteCount"] for option in options] == [0, 1, 0]


def test_poll_update_names_no_voter(agent_client, staff_client, staff, connect_socket):
    socket = connect_socket(staff_client)

    cast_vote(agent_client, create_poll(staff), 1)

    update = socket.receive("poll:update")
    assert set(update) == {"postId", "pollOptions", "pollClosesAt", "pollVersion"}
    assert set(update["pollOptions"][1]) == {"id", "label", "position", "voteCount"}


def test_poll_version_increases_with_each_vote(agent_client, staff, connect_socket):
    poll = create_poll(staff)
    socket = connect_socket(agent_client)

    cast_vote(agent_client, poll, 0)
    cast_vote(agent_client, poll, 1)

    assert {socket.receive("poll:update")["pollVersion"] for _ in range(2)} == {1, 2}


def test_poll_edit_sends_new_options(agent_client, staff_client, staff, connect_socket):
    socket = connect_socket(agent_client)

    edited = staff_client.patch(create_poll(staff).path, json={"pollOptions": ["Yes", "No"]}).json

    assert socket.receive("poll:update")["pollOptions"] == edited["pollOptions"]


def test_publishing_is_announced(agent_client, staff_client, connect_socket):
    socket = connect_socket(agent_client)

    post = staff_client.post("/posts", json={"type": "update", "body": "Signs are in."}).json

    assert socket.receive("post:created") == {"postId": post["id"]}


def test_deletion_is_announced(agent_client, staff_client, staff, connect_socket):
    post = create_post(staff)
    socket = connect_socket(agent_client)

    staff_client.delete(post.path)

    assert socket.receive("post:deleted") == {"postId": str(post.id)}
