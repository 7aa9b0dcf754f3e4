<resources>
    <string name="app_name">OnceOver</string>
</resources>
