"""The dev entry point of the API: the application with stand-ins, CORS and `GET /dev/mail`."""

from flask import Flask, request
from flask_cors import CORS
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from dev.mailbox import Mailbox, StoredMail
from dev.services import create_dev_services
from dev.settings import load_dev_config
from tailboard import create_app
from tailboard.logs import configure_logging

configure_logging("WARNING")
config = load_dev_config()
mailbox = Mailbox(config)

# A separate application, so that the real one's routes and public endpoints are those of production.
dev_tools = Flask(__name__, static_folder=None)


@dev_tools.get("/mail")
def list_mail() -> list[StoredMail]:
    # An unescaped "+" in the address arrives as a space.
    return mailbox.list_mail(request.args["to"].strip().replace(" ", "+"))


app = create_app(config, create_dev_services())
CORS(app, max_age=3600, expose_headers=["Content-Disposition"])
app.wsgi_app = DispatcherMiddleware(app.wsgi_app, {"/dev": dev_tools})  # type: ignore[method-assign]
