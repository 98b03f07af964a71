<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ preview.title }} · Twirl</title>
    <meta name="description" content="{{ preview.description }}" />
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="Twirl" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="{{ page_url }}" />
    <meta property="og:title" content="{{ preview.title }}" />
    <meta property="og:description" content="{{ preview.description }}" />
    {% if image_url %}
    <meta property="og:image" content="{{ image_url }}" />
    <meta name="twitter:card" content="summary_large_image" />
    {% endif %}
    <style>
      html { background: #fcfaf7; color: #1e1e1e; font: 16px/1.4 system-ui, sans-serif; }
      main { display: flex; flex-direction: column; justify-content: center; gap: 12px; max-width: 380px; min-height: 90vh; margin: auto; padding: 8px; overflow-wrap: anywhere; }
      header { align-self: flex-start; padding: 4px 14px; border-radius: 20px; background: #2c2c2c; color: #f4c753; font-size: 20px; font-weight: 700; }
      img { width: 100%; max-height: 50vh; aspect-ratio: 3 / 4; box-sizing: border-box; border-radius: 20px; background: #f2f0e8; object-fit: cover; object-position: top; }
      img.cutout { padding: 32px; object-fit: contain; object-position: center; }
      h1 { margin: 0; font-size: 24px; line-height: 1.2; }
      p { margin: 0; color: #625845; }
      a { margin-top: 8px; padding: 15px; border-radius: 12px; background: #f4c753; color: inherit; font-weight: 700; text-align: center; text-decoration: none; }
      small { color: #625845; text-align: center; }
    </style>
  </head>
  <body>
    <main>
      <header>Twirl</header>
      {% if image_url %}
      <img src="{{ image_url }}" alt="" class="{{ preview.is_cutout|yesno:'cutout,photo' }}" />
      {% endif %}
      <h1>{{ preview.title }}</h1>
      <p>{{ preview.description }}</p>
      <a href="{{ app_url }}">Open in Twirl</a>
      <small>Twirl shows any outfit on your own photo, on iPhone and Android.</small>
    </main>
  </body>
</html>
