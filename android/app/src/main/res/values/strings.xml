<resources>
    <string name="app_name">Lovage</string>
</resources>
