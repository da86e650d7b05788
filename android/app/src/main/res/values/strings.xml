<resources>
    <string name="app_name">Veilcut</string>
</resources>
