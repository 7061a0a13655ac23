{# Mail clients ignore stylesheets, SVG and most layout, so this uses a table and inline styles. #}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f4f6">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; color: #111418; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; overflow-wrap: anywhere">
      <tr>
        <td style="padding: 20px 24px; border-bottom: 4px solid #c9301c; border-radius: 16px 16px 0 0; background: #0c1016; color: #ffffff; font-weight: 700; letter-spacing: 2px">KEELWAY</td>
      </tr>
      <tr>
        <td style="padding: 24px 24px 8px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 1.25">{{ subject }}</h1>
          {% for paragraph in paragraphs %}
          {% if paragraph.url %}
          <p style="margin: 24px 0"><a href="{{ paragraph.url }}" style="display: inline-block; padding: 12px 24px; border-radius: 24px; background: #c9301c; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ paragraph.text }}</a></p>
          {% else %}
          <p style="margin: 0 0 16px{% if not loop.first %}; color: #5b6472; font-size: 14px{% endif %}">{{ paragraph.text.splitlines() | join("<br>" | safe) }}</p>
          {% endif %}
          {% endfor %}
        </td>
      </tr>
    </table>
  </body>
</html>
