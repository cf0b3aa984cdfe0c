<resources>
    <string name="app_name">جِوار</string>
</resources>
