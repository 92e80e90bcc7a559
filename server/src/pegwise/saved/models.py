from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base


class SavedProduct(Base):
    __tablename__ = "saved_products"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    created_at: Mapped[datetime]


class SavedStore(Base):
    __tablename__ = "saved_stores"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    created_at: Mapped[datetime]
