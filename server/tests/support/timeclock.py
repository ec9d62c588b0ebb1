METERS_PER_LATITUDE_DEGREE = 111_194.93


def send_clock_entry(member, kind="in", distance_m=50, **fields):
    """Send a position `distance_m` north of the clinic of tests.support.clinic."""
    lat = -23.5614 + distance_m / METERS_PER_LATITUDE_DEGREE
    request = {"kind": kind, "lat": lat, "lng": -46.6559, "accuracyM": 12}
    return member.post("/clock", request | fields)


def send_correction(manager, member, kind, local_time, **fields):
    request = {
        "userId": member.user_id,
        "kind": kind,
        "at": f"2027-{local_time}-03:00",
        "reason": "Celular sem bateria",
    }
    return manager.post("/clock/corrections", request | fields)


def add_entry(manager, member, kind, local_time):
    response = send_correction(manager, member, kind, local_time)
    assert response.status_code == 201, response.text
    return response.json()


def add_shift(manager, member, start, end):
    """Return the clock-in and the clock-out."""
    return add_entry(manager, member, "in", start), add_entry(manager, member, "out", end)


def send_void(manager, entry, reason="Registro por engano"):
    return manager.post(f"/clock/{entry['id']}/void", {"reason": reason})


def get_timesheet(member, month="2027-02"):
    return member.get(f"/timesheets/{member.user_id}?month={month}").json()
