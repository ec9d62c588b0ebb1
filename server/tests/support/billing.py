PIX_ACCOUNT = {
    "keyType": "cnpj",
    "key": "12ABC34501DE35",
    "merchantName": "Aurora Odontologia",
    "merchantCity": "São Paulo",
}
# Bank 001, 1026.56, due on 2025-02-22.
SLIP_LINE = "00190.00009 01149.718601 68524.522114 2 10000000102656"
SLIP_DIGITS = "00190000090114971860168524522114210000000102656"


def send_title(member, patient_id, **fields):
    request = {
        "patientId": patient_id,
        "description": "Coroa",
        "amount": "250.50",
        "dueDate": "2027-03-10",
    }
    return member.post("/titles", request | fields)


def create_title(member, patient_id, **fields):
    response = send_title(member, patient_id, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def get_title(member, title):
    return member.get(f"/titles/{title['id']}").json()


def send_payment(member, title, **fields):
    request = {"amount": title["balance"], "paymentMethod": "pix"}
    return member.post(f"/titles/{title['id']}/payments", request | fields)


def pay_title(member, title, **fields):
    """Pay the whole balance unless `fields` has an amount, and return the updated title."""
    response = send_payment(member, title, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def send_reversal(member, payment, reason="Lançado em duplicidade"):
    return member.post(f"/payments/{payment['id']}/reverse", {"reason": reason})


def send_slip(member, title, slip_line=SLIP_LINE):
    return member.put(f"/titles/{title['id']}/slip", {"slipLine": slip_line})
