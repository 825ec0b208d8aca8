import asyncio

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


async def wait_until(fetch_result):
    """Call the coroutine function fetch_result until it returns a true value, and return that."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if result := await fetch_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
