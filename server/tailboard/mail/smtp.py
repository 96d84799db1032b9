"""Flask-Mail, with the timeout and certificate verification that its own connection lacks."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from tailboard.config import Config, SmtpSecurity, get_config

SMTP_TIMEOUT_SECONDS = 10


class SmtpConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        config = get_config().mail
        host: smtplib.SMTP
        if config.security is SmtpSecurity.TLS:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(config.host, config.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(config.host, config.port, timeout=SMTP_TIMEOUT_SECONDS)
        if config.security is SmtpSecurity.STARTTLS:
            host.starttls(context=ssl.create_default_context())
        if config.username and config.password:
            host.login(config.username, config.password)
        return host


def init_mail(app: Flask, config: Config) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = config.mail.sender
    Mail(app)


def deliver_mail(recipient: str, subject: str, body: str) -> None:
    with SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
