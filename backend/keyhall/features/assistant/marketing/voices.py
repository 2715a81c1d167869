"""The sentence patterns of each tone. None of them states a fact about the property."""

from dataclasses import dataclass

from keyhall.core.interfaces.assistant import CopyTone
from keyhall.features.assistant.marketing.brief import Occasion


@dataclass(frozen=True)
class Voice:
    """Each field holds one pattern a version; `{}` takes a noun phrase or a list of them."""

    openings: tuple[str, ...]
    interiors: tuple[str, ...]
    outdoors: tuple[str, ...]
    extras: tuple[str, ...]
    listing_closings: tuple[str, ...]
    invitations: tuple[str, ...]
    greeting: str
    sign_off: str


VOICES = {
    CopyTone.WARM: Voice(
        openings=(
            "Welcome to {}.",
            "Come home to {}.",
            "Start your next chapter with {}.",
        ),
        interiors=("Inside, you’ll find {}.", "Step inside to {}.", "Settle in and enjoy {}."),
        outdoors=(
            "Outside, enjoy {}.",
            "Head outdoors to {}.",
            "There’s more to love outside, with {}.",
        ),
        extras=(
            "You’ll also appreciate {}.",
            "It comes with {}.",
            "Add {}, and the picture is complete.",
        ),
        listing_closings=(
            "Come see how it feels in person.",
            "Schedule a showing and take your time looking around.",
            "Come and imagine the days you could spend here.",
        ),
        invitations=(
            "I’d love to show you around.",
            "Come and see it with me.",
            "Let’s find a time to walk through it.",
        ),
        greeting="Hi there,",
        sign_off="Warmly,",
    ),
    CopyTone.PROFESSIONAL: Voice(
        openings=("Presenting {}.", "Introducing {}.", "Take a closer look at {}."),
        interiors=(
            "The interior features {}.",
            "Interior highlights include {}.",
            "Inside, the property offers {}.",
        ),
        outdoors=(
            "Exterior features include {}.",
            "Outside, the property offers {}.",
            "The exterior adds {}.",
        ),
        extras=(
            "The property also offers {}.",
            "Further highlights include {}.",
            "Also of note: {}.",
        ),
        listing_closings=(
            "Schedule a showing today.",
            "Arrange a tour to see it in person.",
            "Request a showing for a full look.",
        ),
        invitations=(
            "Showings can be arranged on request.",
            "Full details are available on request.",
            "I would be glad to arrange a tour.",
        ),
        greeting="Hello,",
        sign_off="Best regards,",
    ),
    CopyTone.ELEGANT: Voice(
        openings=("Discover {}.", "An invitation to experience {}.", "Allow us to introduce {}."),
        interiors=(
            "The interior is defined by {}.",
            "Within, attention turns to {}.",
            "The rooms unfold to reveal {}.",
        ),
        outdoors=(
            "Life extends outdoors to {}.",
            "Beyond the doors, discover {}.",
            "The setting is enhanced by {}.",
        ),
        extras=(
            "The residence is complemented by {}.",
            "Completing the offering: {}.",
            "Further distinctions include {}.",
        ),
        listing_closings=(
            "Arrange your private viewing.",
            "It is best appreciated in person.",
            "A private tour awaits.",
        ),
        invitations=(
            "It would be my pleasure to arrange a private viewing.",
            "I invite you to experience it in person.",
            "Allow me to arrange your private tour.",
        ),
        greeting="Good day,",
        sign_off="With kind regards,",
    ),
    CopyTone.UPBEAT: Voice(
        openings=(
            "Say hello to {}!",
            "Get ready to fall for {}!",
            "Put this one on your list: {}!",
        ),
        interiors=("Inside, you get {}.", "Walk in and check out {}.", "Wait until you see {}."),
        outdoors=(
            "Take the fun outside with {}.",
            "Step outside and enjoy {}.",
            "Outside, you get {}.",
        ),
        extras=("Bonus points for {}.", "On top of that, you get {}.", "Did we mention {}?"),
        listing_closings=(
            "Book your showing today!",
            "Come see it for yourself!",
            "This one belongs on your tour!",
        ),
        invitations=("Want a look inside?", "Ready for a tour?", "Let’s go see it!"),
        greeting="Hi there!",
        sign_off="Talk soon,",
    ),
}

HEADLINES = {
    Occasion.FOR_SALE: "For sale",
    Occasion.JUST_LISTED: "Just listed",
    Occasion.COMING_SOON: "Coming soon",
    Occasion.OPEN_HOUSE: "Open house",
    Occasion.NEW_PRICE: "New price",
    Occasion.FOR_RENT: "For rent",
    Occasion.UNDER_CONTRACT: "Under contract",
    Occasion.JUST_SOLD: "Just sold",
}
# A property that is off the market gets no invitation to tour it.
OFF_MARKET_OPENINGS = {
    Occasion.UNDER_CONTRACT: (
        "We’re under contract on {}.",
        "An offer has been accepted on {}.",
        "We have a signed contract on {}.",
    ),
    Occasion.JUST_SOLD: (
        "We’ve just closed the sale of {}.",
        "It’s official: we’ve closed on {}.",
        "The keys have changed hands at {}.",
    ),
}
OFF_MARKET_INVITATIONS = (
    "Thinking about a move of your own?",
    "Curious what your home could sell for?",
    "Planning to buy or sell?",
)
COMING_SOON_INVITATIONS = (
    "Want to know when showings begin?",
    "Want the details as soon as it’s listed?",
    "Shall I keep you posted?",
)
