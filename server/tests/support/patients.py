CPF = "52998224725"
OTHER_CPF = "01234567890"


def create_patient(member, name="João da Silva", **fields):
    response = member.post("/patients", {"name": name} | fields)
    assert response.status_code == 201, response.text
    return response.json()
