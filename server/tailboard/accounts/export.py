from tailboard.accounts.models import User
from tailboard.accounts.schemas import DeviceSchema
from tailboard.accounts.service import list_devices
from tailboard.auth.guard import get_current_session


def export_devices(_user: User) -> object:
    return DeviceSchema(many=True).dump(list_devices(get_current_session()))
