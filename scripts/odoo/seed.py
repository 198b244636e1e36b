# Piped into `odoo shell`, which provides `env`. Makes the sync user and the API keys.
import json
import os

groups = [
    "base.group_user",
    "base.group_partner_manager",
    "sales_team.group_sale_manager",
    "project.group_project_manager",
    "account.group_account_readonly",
    "maintenance.group_equipment_manager",
]
sync_user = env["res.users"].with_context(no_reset_password=True).create({
    "name": "Flight school sync",
    "login": "flight-school-sync",
    # Far from UTC and from the school, so that a date read in the user's zone shows in tests.
    "tz": "Pacific/Auckland",
    "group_ids": [(6, 0, [env.ref(group).id for group in groups])],
})


def lasting_key(user):
    return env["res.users.apikeys"].with_user(user).sudo()._generate(None, "tests", None)


keys = {
    "ODOO_API_KEY": lasting_key(sync_user),
    "ODOO_ADMIN_KEY": lasting_key(env.ref("base.user_admin")),
}
env.cr.commit()
with open(os.environ["KEYS_FILE"], "w") as file:
    json.dump(keys, file)
