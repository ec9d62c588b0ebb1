from dataclasses import dataclass, replace
from functools import partialmethod

import httpx2


@dataclass
class Member:
    """An API client that is logged in and acts through one membership."""

    client: httpx2.Client
    login: str
    password: str
    user_id: str
    clinic_id: str
    membership_id: str
    patient_id: str | None
    access_token: str = ""
    refresh_token: str = ""

    @property
    def headers(self):
        return {
            "Authorization": f"Bearer {self.access_token}",
            "X-Clinic-Id": self.clinic_id,
            "X-Membership-Id": self.membership_id,
        }

    def send_login(self, **overrides):
        credentials = {"login": self.login, "password": self.password}
        return self.client.post("/auth/login", json=credentials | overrides)

    def log_in(self):
        """Call this again after moving the clock past the access token's lifetime."""
        tokens = self.send_login().json()
        self.access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]
        return self

    def connect_to(self, server_url):
        return replace(self, client=httpx2.Client(base_url=server_url, timeout=60))

    def send_request(self, method, path, json=None, **options):
        return self.client.request(method, path, json=json, headers=self.headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")
