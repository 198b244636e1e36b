<resources>
    <string name="app_name">Flight School</string>
</resources>
