from fastapi import APIRouter

from pegwise.account.deletion import erase_account, load_deletion_status
from pegwise.account.locking import lock_active_user
from pegwise.account.schemas import DeletionStatus, ProfileChange
from pegwise.auth.dependencies import CurrentUser
from pegwise.auth.schemas import UserView
from pegwise.core.unit_of_work import Unit
from pegwise.events.publisher import Topic, publish_user_event

router = APIRouter(tags=["account"])


@router.patch("/me")
async def update_profile(unit: Unit, user: CurrentUser, change: ProfileChange) -> UserView:
    """Change the user's name."""
    profile = await lock_active_user(unit.session, user.id)
    profile.name = change.name
    publish_user_event(unit, user.id, Topic.ACCOUNT)
    return UserView.model_validate(profile)


@router.get("/me/deletion")
async def get_deletion_status(unit: Unit, user: CurrentUser) -> DeletionStatus:
    """Say what deleting the account waits for, and what balance would be returned."""
    return await load_deletion_status(unit, user)


@router.delete("/me", status_code=204)
async def delete_account(unit: Unit, user: CurrentUser) -> None:
    """Delete the account and end its sessions. A remaining balance opens a ticket for admins."""
    await erase_account(unit, user)
