<resources>
    <string name="app_name">Washwright</string>
</resources>
