<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="0; url={{ checkout.app_return_url }}" />
    <title>Back to Twirl</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 90vh;
        margin: 0 24px;
        background: #fcfaf7;
        color: #1e1e1e;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      p {
        margin: 0 0 24px;
        color: #625845;
      }
      a {
        display: block;
        padding: 16px 32px;
        border-radius: 12px;
        background: #f4c753;
        color: inherit;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{% if checkout.payment_ref %}Payment received{% else %}You've left the payment page{% endif %}</h1>
      <p>Carry on in the app.</p>
      <a href="{{ checkout.app_return_url }}">Back to Twirl</a>
    </main>
  </body>
</html>
