from pegwise.core.sweeps import Sweep
from pegwise.support.erasure import delete_detached_photos

SWEEPS = [Sweep(delete_detached_photos, interval_seconds=3600)]
