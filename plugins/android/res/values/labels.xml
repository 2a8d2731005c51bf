<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="save_as_note">Save as note</string>
  <string name="new_note">New note</string>
  <string name="widget_label">Note</string>
  <string name="widget_description">A random note, or your latest one</string>
</resources>
