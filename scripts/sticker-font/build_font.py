"""Builds the entry editor's font from the output of render-stickers.js on standard input.

Each sticker is a COLR version 0 glyph, whose base outline is its line art. Latin glyphs come from
Pretendard Medium, and the system supplies Hangul and emoji. Requires fonttools and shapely.
"""

import json
import sys
from pathlib import Path
from xml.etree import ElementTree

from fontTools.fontBuilder import FontBuilder
from fontTools.misc.transform import Transform
from fontTools.pens.cu2quPen import Cu2QuPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont
from fontTools.ttLib.tables._g_l_y_f import Glyph
from shapely import Geometry, Polygon, get_parts, get_rings, orient_polygons, union_all
from svg_layers import Layer, iterate_layers

FONT_DIRECTORY = Path("src/assets/fonts")
TEXT_CODE_POINTS = [*range(0x20, 0x7F), *range(0xB0, 0x100), *range(0x2010, 0x2027)]
OUTLINE_COLOR = "#27403E"
CANVAS_SIZE = 100
SILHOUETTE_EDGE_UNITS = 12
# In em units.
STICKER_ASCENT = 1.1
STICKER_DESCENT = 0.35
STICKER_SIZE = STICKER_ASCENT + STICKER_DESCENT

Color = tuple[float, ...]


def read_layers(markup: str, units_per_em: int) -> list[Layer]:
    scale = STICKER_SIZE * units_per_em / CANVAS_SIZE
    transform = Transform(scale, 0, 0, -scale, 0, STICKER_ASCENT * units_per_em)
    return list(iterate_layers(ElementTree.fromstring(markup), transform, {}))


def get_layer_color(layer: Layer) -> Color:
    return (*(channel / 255 for channel in bytes.fromhex(layer.color[1:])), layer.opacity)


def draw_geometry(geometry: Geometry) -> Glyph:
    pen = TTGlyphPen(None)
    for ring in get_rings(get_parts(orient_polygons(geometry.simplify(1), exterior_cw=True))):
        first_point, *other_points = ring.coords[:-1]
        pen.moveTo(first_point)
        for point in other_points:
            pen.lineTo(point)
        pen.closePath()
    return pen.glyph()


def extract_line_art(layers: list[Layer]) -> Geometry:
    """Return the visible outlines and the silhouette's edge, to whose bounds renderers clip."""
    line_art = Polygon()
    for layer in layers:
        is_outline = layer.color == OUTLINE_COLOR and layer.opacity == 1
        line_art = line_art | layer.geometry if is_outline else line_art - layer.geometry
    silhouette = union_all([layer.geometry for layer in layers])
    return line_art | silhouette.boundary.buffer(SILHOUETTE_EDGE_UNITS)


def copy_text_glyph(text_font: TTFont, name: str) -> Glyph:
    pen = TTGlyphPen(None)
    text_font.getGlyphSet()[name].draw(Cu2QuPen(pen, max_err=1, reverse_direction=True))
    return pen.glyph()


def add_metadata(builder: FontBuilder, family: str, text_font: TTFont) -> None:
    ascent = round(STICKER_ASCENT * text_font["head"].unitsPerEm)
    descent = round(STICKER_DESCENT * text_font["head"].unitsPerEm)
    builder.setupHorizontalHeader(ascent=ascent, descent=-descent)
    builder.setupOS2(
        sTypoAscender=ascent,
        sTypoDescender=-descent,
        usWinAscent=ascent,
        usWinDescent=descent,
        usWeightClass=text_font["OS/2"].usWeightClass,
        fsType=0,
    )
    builder.setupNameTable(
        {
            "copyright": text_font["name"].getDebugName(0),
            "familyName": family,
            "styleName": "Regular",
            "uniqueFontIdentifier": family,
            "fullName": family,
            "psName": family,
            "version": "Version 1.0",
            "licenseDescription": "SIL Open Font License, Version 1.1",
        }
    )
    builder.setupPost(keepGlyphNames=False)


def build_font(family: str, stickers: list[dict]) -> FontBuilder:
    text_font = TTFont(FONT_DIRECTORY / "Pretendard-Medium.otf")
    units_per_em = text_font["head"].unitsPerEm
    character_map = {
        code_point: name
        for code_point, name in text_font.getBestCmap().items()
        if code_point in TEXT_CODE_POINTS
    }
    glyphs = {
        name: copy_text_glyph(text_font, name) for name in [".notdef", *character_map.values()]
    }
    text_advances = {name: text_font["hmtx"][name][0] for name in glyphs}

    color_indexes: dict[Color, int] = {}
    layers_by_name: dict[str, list[tuple[str, int]]] = {}
    for sticker_index, sticker in enumerate(stickers):
        name = f"sticker{sticker_index}"
        layers = read_layers(sticker["svg"], units_per_em)
        character_map |= dict.fromkeys(sticker["codePoints"], name)
        glyphs[name] = draw_geometry(extract_line_art(layers))
        layers_by_name[name] = []
        for layer_index, layer in enumerate(layers):
            layer_name = f"{name}.layer{layer_index}"
            glyphs[layer_name] = draw_geometry(layer.geometry)
            color_index = color_indexes.setdefault(get_layer_color(layer), len(color_indexes))
            layers_by_name[name].append((layer_name, color_index))

    builder = FontBuilder(units_per_em)
    builder.setupGlyphOrder(list(glyphs))
    builder.setupCharacterMap(character_map)
    builder.setupGlyf(glyphs)
    sticker_advance = round(STICKER_SIZE * units_per_em)
    builder.setupHorizontalMetrics(
        {
            name: (text_advances.get(name, sticker_advance), glyph.xMin)
            for name, glyph in glyphs.items()
        }
    )
    builder.setupCOLR(layers_by_name, version=0)
    builder.setupCPAL([list(color_indexes)])
    add_metadata(builder, family, text_font)
    return builder


if __name__ == "__main__":
    source = json.load(sys.stdin)
    build_font(**source).save(FONT_DIRECTORY / f"{source['family']}.ttf")
