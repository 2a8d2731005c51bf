<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="save_as_note">保存为笔记</string>
  <string name="new_note">新建笔记</string>
  <string name="widget_label">笔记</string>
  <string name="widget_description">随机显示一条笔记，或显示最新的一条</string>
</resources>
