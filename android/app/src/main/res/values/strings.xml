<resources>
    <string name="app_name">Riffdeck</string>
    <!-- Before Android 13, the playback notification's forward button is Next. -->
    <string name="exo_controls_fastforward_description">Next</string>
</resources>
