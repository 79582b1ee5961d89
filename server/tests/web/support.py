import re

from markupsafe import Markup


def get_heading(response):
    return Markup(re.search(r"<h1>(.*?)</h1>", response.text)[1]).striptags()
