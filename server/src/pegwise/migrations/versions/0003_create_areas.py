"""Create the ten areas, with coarse outlines that `pegwise import-boundaries` replaces"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

# name: (state, centre, outline); points are (longitude, latitude).
# fmt: off
AREAS = {
    "Chennai": ("Tamil Nadu", (80.24, 13.05), [
        (80.19, 12.84), (80.27, 12.84), (80.35, 13.24), (80.24, 13.24), (80.13, 13.16),
        (80.13, 12.99),
    ]),
    "Coimbatore": ("Tamil Nadu", (76.96, 11.01), [
        (76.82, 10.22), (77.08, 10.22), (77.18, 10.70), (77.22, 11.00), (77.17, 11.30),
        (77.00, 11.40), (76.92, 11.33), (76.66, 11.18), (76.66, 10.92), (76.87, 10.80),
    ]),
    "Tiruppur": ("Tamil Nadu", (77.34, 11.11), [
        (77.08, 10.22), (77.35, 10.28), (77.60, 10.60), (77.89, 10.78), (77.80, 11.05),
        (77.52, 11.18), (77.38, 11.35), (77.17, 11.30), (77.22, 11.00), (77.18, 10.70),
    ]),
    "Erode": ("Tamil Nadu", (77.72, 11.34), [
        (77.80, 11.05), (77.93, 11.06), (77.75, 11.37), (77.69, 11.47), (77.76, 11.70),
        (77.62, 11.95), (77.40, 11.78), (76.88, 11.78), (76.85, 11.60), (77.00, 11.52),
        (77.00, 11.40), (77.17, 11.30), (77.38, 11.35), (77.52, 11.18),
    ]),
    "Nilgiris": ("Tamil Nadu", (76.70, 11.41), [
        (76.66, 11.18), (76.92, 11.33), (77.00, 11.40), (77.00, 11.52), (76.85, 11.60),
        (76.50, 11.70), (76.23, 11.57), (76.25, 11.46), (76.50, 11.35), (76.44, 11.19),
    ]),
    "Goa": ("Goa", (73.83, 15.49), [
        (74.03, 14.89), (74.25, 14.94), (74.34, 15.30), (74.25, 15.66), (73.87, 15.80),
        (73.66, 15.73), (73.76, 15.39), (73.90, 15.07),
    ]),
    "Mahe": ("Puducherry", (75.536, 11.702), [
        (75.527, 11.692), (75.557, 11.692), (75.557, 11.764), (75.530, 11.764),
    ]),
    "Puducherry": ("Puducherry", (79.82, 11.93), [
        (79.72, 11.79), (79.81, 11.78), (79.88, 12.04), (79.83, 12.05), (79.80, 11.98),
        (79.66, 12.00), (79.62, 11.87),
    ]),
    "Vijayawada": ("Andhra Pradesh", (80.64, 16.51), [
        (80.64, 16.475), (80.69, 16.475), (80.69, 16.54), (80.65, 16.585), (80.585, 16.57),
        (80.585, 16.515),
    ]),
    "Chandigarh": ("Chandigarh", (76.78, 30.73), [
        (76.79, 30.665), (76.83, 30.68), (76.85, 30.74), (76.77, 30.80), (76.70, 30.76),
        (76.73, 30.715),
    ]),
}
# fmt: on


def upgrade() -> None:
    rows = [
        {
            "id": name.lower(),
            "name": name,
            "state": state,
            "active": True,
            "min_age": 25 if name == "Chandigarh" else 21,
            "retailer_type": "state" if state == "Tamil Nadu" else "private",
            "lng": centre[0],
            "lat": centre[1],
            "boundary": {"type": "MultiPolygon", "coordinates": [[[*outline, outline[0]]]]},
        }
        for name, (state, centre, outline) in AREAS.items()
    ]
    columns = [sa.column(name, JSONB if name == "boundary" else None) for name in rows[0]]
    op.bulk_insert(sa.table("areas", *columns), rows)
