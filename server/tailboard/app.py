"""The application factory."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from tailboard import health
from tailboard.accounts import routes as account_routes
from tailboard.api import init_api
from tailboard.auth import routes as auth_routes
from tailboard.auth.guard import init_authentication
from tailboard.billing import routes as billing_routes
from tailboard.billing.commands import entitlement_commands
from tailboard.chat import routes as chat_routes
from tailboard.chat.events import CHAT_EVENTS
from tailboard.communities import routes as community_routes
from tailboard.companion import routes as companion_routes
from tailboard.config import Config, init_config
from tailboard.database import init_database
from tailboard.error_handlers import init_error_handlers
from tailboard.jobs import init_celery
from tailboard.logbook import routes as logbook_routes
from tailboard.mail.smtp import init_mail
from tailboard.moderation import routes as moderation_routes
from tailboard.moderation.commands import report_commands
from tailboard.push import routes as push_routes
from tailboard.rate_limits import init_rate_limits
from tailboard.realtime.protocol import SOCKET_OPERATION, SOCKET_PATH
from tailboard.realtime.server import init_realtime
from tailboard.recaps import routes as recap_routes
from tailboard.redis_client import init_redis
from tailboard.request_hooks import init_request_hooks
from tailboard.row_security import init_row_security
from tailboard.services import Services, init_services
from tailboard.sharing import routes as sharing_routes
from tailboard.support import routes as support_routes
from tailboard.support.commands import supporter_commands
from tailboard.sync import routes as sync_routes
from tailboard.transfer import routes as transfer_routes

BLUEPRINTS = (
    health.blueprint,
    auth_routes.blueprint,
    account_routes.blueprint,
    sync_routes.blueprint,
    logbook_routes.blueprint,
    transfer_routes.blueprint,
    community_routes.blueprint,
    sharing_routes.blueprint,
    chat_routes.blueprint,
    support_routes.blueprint,
    moderation_routes.blueprint,
    push_routes.blueprint,
    billing_routes.blueprint,
    companion_routes.blueprint,
    recap_routes.blueprint,
)


def create_app(config: Config, services: Services) -> Flask:
    """Build the application without connecting to PostgreSQL, Redis or SMTP."""
    app = Flask("tailboard", static_folder=None)
    init_config(app, config)
    init_services(app, services)
    init_database(app, config)
    init_row_security(app)
    init_redis(app, config)
    init_celery(app, config)
    init_mail(app, config)
    init_request_hooks(app)
    init_authentication(app, config)
    init_rate_limits(app, config)
    init_api(app, BLUEPRINTS, extra_paths={SOCKET_PATH: {"get": SOCKET_OPERATION}})
    init_error_handlers(app)
    init_realtime(app, config, CHAT_EVENTS)
    app.cli.add_command(entitlement_commands)
    app.cli.add_command(report_commands)
    app.cli.add_command(supporter_commands)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=config.trusted_proxy_count
    )
    return app
