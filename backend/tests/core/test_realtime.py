from unittest.mock import Mock

from keyhall.core.realtime import decline_socket_compression


def test_handshake_reaches_the_socket_server_without_its_extension_offer():
    application = Mock()
    environ = {"HTTP_UPGRADE": "websocket", "HTTP_SEC_WEBSOCKET_EXTENSIONS": "permessage-deflate"}

    decline_socket_compression(application)(environ, Mock())

    assert application.call_args.args[0] == {"HTTP_UPGRADE": "websocket"}
