{#
  Outlook requires table layout, and some clients drop <style>, so the light theme is inline and
  <style> holds only the dark theme and the wide layout. Markup is not indented, to keep it small.
#}
{% set header_background, header_color = {
  "danger": ("#B91C1C", "#FFFFFF"),
  "warning": ("#F59E0B", "#0F172A"),
  "success": ("#15803D", "#FFFFFF"),
  "info": ("#1D4ED8", "#FFFFFF"),
  "neutral": ("#334155", "#FFFFFF"),
}[content.severity] %}
<!DOCTYPE html>
<html lang="en" dir="ltr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no,date=no,address=no">
<title>{{ content.subject }}</title>
<style>
@media (min-width:640px){.frame{padding-top:24px}.header{border-radius:20px 20px 0 0}}
</style>
{# Gmail discards a whole <style> element that has a rule it does not support. #}
<style>
:root{color-scheme:light dark}
a[x-apple-data-detectors]{color:inherit!important;text-decoration:none!important}
@media (prefers-color-scheme:dark){
.page{background:#020617!important}
.card{background:#0F172A!important;color:#F1F5F9!important}
.warning{background:#451A03!important;color:#FEF3C7!important}
.muted{color:#94A3B8!important;border-color:#1E293B!important}
.number{background:#1E3A8A!important;color:#DBEAFE!important}
.quote{background:#1E293B!important}
.text{color:#F1F5F9!important}
}
</style>
<!--[if mso]><style>td,h1,h2,p,div,a{font-family:'Segoe UI',Arial,sans-serif!important}</style><![endif]-->
</head>
<body class="page" style="margin:0;background:#F7F8FA;-webkit-text-size-adjust:100%">
<div style="display:none;mso-hide:all">{{ content.summary }}</div>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="page" bgcolor="#F7F8FA" lang="en" dir="ltr"><tr><td class="frame" align="center">
<!--[if mso]><table role="presentation" width="600"><tr><td><![endif]-->
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="text" style="max-width:600px;color:#0F172A;font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:17px;line-height:25px;text-align:left;word-break:break-word">
<tr><td class="header" bgcolor="{{ header_background }}" style="padding:24px 32px;color:{{ header_color }}">
<p style="margin:0;font-weight:700"><span style="display:inline-block;width:20px;height:10px;margin-right:8px;border-radius:10px 10px 0 0;background:{{ header_color }}"></span>Bydusk</p>
<h1 style="margin:16px 0 8px;font-size:30px;line-height:36px">{{ content.headline }}</h1>
<p style="margin:0;font-size:18px;line-height:26px">{{ content.summary }}</p>
</td></tr>
{% for section in content.sections %}
{# The first heading's row has the header's background, so that its card overlaps the header. #}
<tr><td {% if loop.first %}bgcolor="{{ header_background }}" {% endif %}style="padding:0 12px"><table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
<td {% if section.is_warning %}class="warning" bgcolor="#FEF3C7"{% else %}class="card" bgcolor="#FFFFFF"{% endif %} style="padding:20px 20px 0;border-radius:16px 16px 0 0"><h2 style="margin:0;font-size:19px;line-height:26px">{{ section.heading }}</h2></td>
</tr></table></td></tr>
<tr><td style="padding:0 12px 12px"><table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
<td {% if section.is_warning %}class="warning" bgcolor="#FEF3C7"{% else %}class="card" bgcolor="#FFFFFF"{% endif %} style="padding:0 20px 20px;border-radius:0 0 16px 16px">
{% if section.caption %}
<p class="muted" style="margin:0;color:#475569;font-size:15px">{{ section.caption }}</p>
{% endif %}
{% for paragraph in section.paragraphs %}
<p style="margin:10px 0 0">{{ paragraph }}</p>
{% endfor %}
{% for note in section.notes %}
{% if note.caption %}
<p style="margin:10px 0 0">{{ note.caption }}</p>
{% endif %}
{% if note.text %}
<p class="quote" dir="auto" style="margin:10px 0 0;padding:12px 14px;border-radius:12px;background:#F4F6F8">{{ note.text | escape_multiline }}</p>
{% endif %}
{% endfor %}
{% if section.steps %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
{% for step in section.steps %}
<tr valign="top"><td width="40" style="padding-top:12px"><div class="number" style="width:28px;border-radius:14px;background:#EFF6FF;color:#1D4ED8;font-size:15px;font-weight:700;line-height:28px;text-align:center">{{ loop.index }}</div></td><td style="padding-top:13px;font-size:18px;line-height:26px">{{ step }}</td></tr>
{% endfor %}
</table>
{% endif %}
{% for fact in section.facts %}
<p class="muted" style="margin:10px 0 0;color:#475569;font-size:15px{% if not fact.is_copyable %};padding-top:10px;border-top:1px solid #ECEFF3{% endif %}">{{ fact.label }}</p>
<p dir="auto" style="margin:0{% if fact.is_copyable %};font-size:19px;font-weight:700{% endif %}">{{ fact.value | escape_multiline }}</p>
{% endfor %}
{% if section.button %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td height="20"></td></tr><tr><td align="center" bgcolor="#2563EB" style="border-radius:14px;mso-padding-alt:16px"><a href="{{ public_url }}{{ section.button.path }}" style="display:block;padding:16px;color:#FFFFFF;font-size:18px;font-weight:700;line-height:24px;text-decoration:none">{{ section.button.label }}</a></td></tr></table>
{% endif %}
{% for hint in section.hints %}
<p class="muted" style="margin:12px 0 0;color:#475569;font-size:15px;line-height:22px">{{ hint }}</p>
{% endfor %}
</td></tr></table></td></tr>
{% endfor %}
<tr><td class="muted" style="padding:8px 32px 32px;color:#475569;font-size:14px;line-height:21px">{{ footer.text }}
{% if footer.link %}
<br><a class="muted" href="{{ public_url }}{{ footer.link.path }}" style="display:inline-block;padding:12px 0;color:#475569">{{ footer.link.label }}</a>
{% endif %}
</td></tr>
</table>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr></table>
</body>
</html>
