<resources>
    <string name="app_name">Prontia</string>
</resources>
