from keyhall.features.messages.service.sending import send_direct_message

__all__ = ["send_direct_message"]
