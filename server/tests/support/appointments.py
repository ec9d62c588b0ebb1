# Wednesday: outside the default cancellation cutoff at tests.support.clock.NOW.
DEFAULT_START = "2027-03-03T10:00:00-03:00"


def send_booking(member, clinic, start=DEFAULT_START, **fields):
    request = {
        "professionalId": clinic.professional_id,
        "serviceId": clinic.service_id,
        "start": start,
    }
    return member.post("/appointments", request | fields)


def book_appointment(member, clinic, start=DEFAULT_START, **fields):
    response = send_booking(member, clinic, start, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def create_block(member, start, end, **fields):
    response = member.post("/blocks", {"start": start, "end": end, "reason": "Reunião"} | fields)
    assert response.status_code == 201, response.text
    return response.json()
