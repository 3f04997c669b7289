<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#F9FAFB</color>
    <color name="accent">#047857</color>
</resources>
