<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Pay Twirl</title>
    <style>
      * { box-sizing: border-box; }
      body { max-width: 420px; margin: 0 auto; padding: 4px 20px 32px; color: #1a1f36; font: 16px/1.4 system-ui, sans-serif; }
      header, li { display: flex; align-items: center; justify-content: space-between; gap: 16px; }
      header { min-height: 44px; }
      a { padding: 12px 0; color: inherit; font-weight: 600; text-decoration: none; }
      mark { margin-left: auto; padding: 3px 8px; border-radius: 6px; background: #ffde92; color: #7a3e00; font-size: 12px; font-weight: 700; }
      h1 { margin: 8px 0; font-size: 32px; letter-spacing: -0.5px; }
      ul { margin: 0 0 16px; padding: 0 0 12px; border-bottom: 1px solid #e3e8ee; }
      li, p, label, legend { padding: 2px 0; color: #4f566b; font-size: 14px; }
      form { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
      .wide { grid-column: 1 / -1; margin: 0; }
      input, button { width: 100%; min-height: 48px; border: 1px solid #c9d0da; border-radius: 8px; background: #fff; color: #1a1f36; font: inherit; font-size: 16px; }
      input { margin-top: 4px; padding: 0 12px; }
      button { cursor: pointer; }
      button:active { opacity: 0.6; }
      button[type="submit"] { border: 0; background: #1a1f36; color: #fff; font-weight: 700; }
      [role="alert"] { padding: 12px; border-radius: 8px; background: #fdecea; color: #a4200c; }
      fieldset { display: flex; gap: 8px; margin: 20px 0 0; padding: 4px 0 0; border: 0; }
      fieldset button { border-style: dashed; background: #f7f9fb; font-size: 13px; }
    </style>
  </head>
  <body>
    <header>
      {% if session.cancel_url %}<a href="{{ session.cancel_url }}">← Back to Twirl</a>{% endif %}
      <mark>TEST MODE</mark>
    </header>
    <main>
      {% if session.status == "open" %}
      <h1>{{ total }}</h1>
      <ul>
        {% for item in items %}
        <li><span>{{ item.quantity }} × {{ item.description }}</span><span>{{ item.price }}</span></li>
        {% endfor %}
      </ul>
      <form method="post">
        <label class="wide">Card number<input name="number" inputmode="numeric" autocomplete="off" placeholder="1234 1234 1234 1234" required /></label>
        <label>Expiry<input name="expiry" autocomplete="off" placeholder="MM / YY" required /></label>
        <label>Security code<input name="code" inputmode="numeric" autocomplete="off" placeholder="CVC" required /></label>
        {% if decline_message %}<p class="wide" role="alert">{{ decline_message }}</p>{% endif %}
        <button class="wide" type="submit">Pay {{ total }}</button>
      </form>
      <fieldset>
        <legend>No money moves. Fill in a test card:</legend>
        {% for card in cards %}
        <button type="button" value="{{ card.number }}" onclick="fillCard(this.value)"><b>{{ card.label }}</b><br />•••• {{ card.number|slice:"-4:" }}</button>
        {% endfor %}
      </fieldset>
      <script>
        function fillCard(number) {
          const fields = document.forms[0].elements;
          fields.number.value = number;
          fields.expiry.value = "12 / 34";
          fields.code.value = "123";
        }
      </script>
      {% else %}
      <h1>This page has expired</h1>
      <p>You haven't been charged. Go back to Twirl to start again.</p>
      {% endif %}
    </main>
  </body>
</html>
