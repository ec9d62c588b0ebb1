from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_error(response):
    return response.status_code, response.json().get("code")


def get_item_values(response, field):
    return [item[field] for item in response.json()["items"]]


def send_concurrently(senders):
    """Call all of `senders` at the same moment, and return their responses in order."""
    barrier = Barrier(len(senders))

    def send_after_barrier(send_request):
        barrier.wait()
        return send_request()

    with ThreadPoolExecutor(len(senders)) as executor:
        return list(executor.map(send_after_barrier, senders))
