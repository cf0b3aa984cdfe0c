<resources>
    <string name="app_name">Jiwar</string>
</resources>
