import logging


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    # httpx2 logs request URLs at INFO, and Google Play's URLs contain the purchase token.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
