"""The facts and choices that marketing copy is written from."""

from enum import StrEnum

from pydantic import BaseModel

from keyhall.core.interfaces.assistant import CopyKind, CopyTone


class Occasion(StrEnum):
    FOR_SALE = "for_sale"
    JUST_LISTED = "just_listed"
    COMING_SOON = "coming_soon"
    OPEN_HOUSE = "open_house"
    NEW_PRICE = "new_price"
    FOR_RENT = "for_rent"
    UNDER_CONTRACT = "under_contract"
    JUST_SOLD = "just_sold"


class PropertyFacts(BaseModel):
    """Each value is display text, with its figures as the agent gave them."""

    address: str | None = None
    neighborhood: str | None = None
    property_type: str | None = None
    bedrooms: str | None = None
    bathrooms: str | None = None
    square_feet: str | None = None
    year_built: str | None = None
    price: str | None = None
    open_house_time: str | None = None
    features: list[str] = []

    @property
    def has_figures(self) -> bool:
        return any([self.address, self.bedrooms, self.bathrooms, self.square_feet])

    @property
    def is_sufficient(self) -> bool:
        return (
            self.has_figures or bool(self.features and self.property_type) or len(self.features) > 1
        )


class CopyBrief(BaseModel):
    kind: CopyKind = CopyKind.LISTING
    tone: CopyTone = CopyTone.WARM
    occasion: Occasion = Occasion.FOR_SALE
    facts: PropertyFacts = PropertyFacts()
    is_short: bool = False
    # Selects among the phrasings of a tone.
    version: int = 0
