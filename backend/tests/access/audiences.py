"""Who may call a route. Stated apart from the application's role table, which they check."""

ADMINS = frozenset({"admin"})
MANAGERS = ADMINS | {"manager"}
OPERATORS = MANAGERS | {"operator"}
MEMBERS = OPERATORS | {"viewer"}
USERS = MEMBERS | {"non_member"}
ANYONE = USERS | {"no_session"}
