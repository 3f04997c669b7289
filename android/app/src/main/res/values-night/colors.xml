<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#0F172A</color>
    <color name="accent">#10B981</color>
</resources>
