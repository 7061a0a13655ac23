from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.wallet.schemas import WalletAction, WalletPage
from keelway.wallet.top_ups import list_top_up_methods
from keelway.wallet.wallets import list_wallets


def get_wallet_overview(actor: Actor) -> WalletPage:
    methods = list_top_up_methods()
    is_allowed = {
        WalletAction.TOP_UP: actor.has_permission(Permission.PAY) and bool(methods),
        WalletAction.WITHDRAW: actor.has_permission(Permission.PAY),
        WalletAction.SET_DEFAULT: actor.has_permission(Permission.ADMINISTER),
    }
    return WalletPage(
        items=list_wallets(actor.org_id),
        top_up_methods=methods,
        allowed_actions=[action for action in WalletAction if is_allowed[action]],
    )
