<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Keelway development mailbox</title>
    <style>
      body { font: 15px/1.5 Inter, system-ui, sans-serif; color: #111418; max-width: 640px; margin: 32px auto; padding: 0 16px; }
      article { border: 1px solid #e4e7ec; border-radius: 12px; padding: 16px; margin: 12px 0; }
      h3, p { margin: 0; }
      p { white-space: pre-line; overflow-wrap: anywhere; }
      a { color: #c9301c; }
      small, td + td { color: #5b6472; }
      td { padding: 2px 16px 2px 0; }
    </style>
  </head>
  <body>
    <main>
      <h1>Development mailbox</h1>
      <p>All mail lands here, newest first. <a href="">Refresh</a></p>
      {% for message in messages[:10] %}
      <article>
        <small>To {{ message.recipient }}</small>
        <h3>{{ message.subject }}</h3>
        <p>{{ message.text }}</p>
      </article>
      {% else %}
      <article><p>No mail yet. Enter any address in the app to get a sign-in code.</p></article>
      {% endfor %}
      <h2>Demo logins</h2>
      <table>
        {% for login in logins %}
        <tr><td>{{ login.email }}</td><td>{{ login.description }}</td></tr>
        {% endfor %}
      </table>
    </main>
  </body>
</html>
