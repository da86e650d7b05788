<resources>
    <string name="app_name" translatable="false">Veilcut</string>
</resources>
