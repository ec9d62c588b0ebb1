FILLING = {"procedure": "Restauração", "teeth": [16, 26], "qty": 2, "unitPrice": "100.00"}
XRAY = {"procedure": "Radiografia", "teeth": [], "qty": 1, "unitPrice": "50.50"}


def send_plan(member, appointment, items=(FILLING, XRAY), **fields):
    return member.post("/plans", {"appointmentId": appointment["id"], "items": items} | fields)


def create_plan(member, appointment, items=(FILLING, XRAY), **fields):
    response = send_plan(member, appointment, items, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def get_plan(member, plan):
    return member.get(f"/plans/{plan['id']}").json()


def send_action(member, plan, action, request=None):
    return member.post(f"/plans/{plan['id']}/{action}", request)


def send_decision(member, plan, action):
    return send_action(member, plan, action, {"quoteDocumentId": plan["quoteDocumentId"]})


def send_edit(member, plan, items=(XRAY,)):
    return member.put(f"/plans/{plan['id']}", {"items": items})


def send_completion(member, plan, item_index):
    return send_action(member, plan, f"items/{plan['items'][item_index]['id']}/complete")


def approve_plan(staff, plan):
    """Quote and approve a draft."""
    response = send_decision(staff, send_action(staff, plan, "quote").json(), "approve")
    assert response.status_code == 200, response.text
    return response.json()
