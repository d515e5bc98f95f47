<resources>
    <string name="app_name">Spareroll</string>
</resources>
