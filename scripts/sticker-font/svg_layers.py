"""Converts a sticker's SVG markup to filled polygons, because a font cannot draw strokes."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from xml.etree.ElementTree import Element

from fontTools.misc.bezierTools import cubicPointAtT
from fontTools.misc.transform import Transform
from fontTools.pens.basePen import BasePen
from fontTools.svgLib.path import parse_path
from fontTools.svgLib.path.shapes import PathBuilder
from shapely import Geometry, MultiLineString, Polygon, make_valid, union_all
from shapely.affinity import affine_transform

SEGMENTS_PER_CURVE = 16

Point = tuple[float, float]


@dataclass(frozen=True)
class Layer:
    geometry: Geometry
    color: str
    opacity: float


class PolylinePen(BasePen):
    def __init__(self) -> None:
        super().__init__()
        self.polylines: list[list[Point]] = []

    def _moveTo(self, point: Point) -> None:
        self.polylines.append([point])

    def _lineTo(self, point: Point) -> None:
        self.polylines[-1].append(point)

    def _curveToOne(self, *points: Point) -> None:
        start = self._getCurrentPoint()
        for index in range(1, SEGMENTS_PER_CURVE + 1):
            self._lineTo(cubicPointAtT(start, *points, index / SEGMENTS_PER_CURVE))

    def _closePath(self) -> None:
        self._lineTo(self.polylines[-1][0])


def append_transforms(transform: Transform, attribute: str) -> Transform:
    for name, arguments in re.findall(r"(\w+)\(([^)]*)\)", attribute):
        match name, [float(argument) for argument in arguments.split()]:
            case "translate", [x, y]:
                transform = transform.translate(x, y)
            case "scale", [factor]:
                transform = transform.scale(factor)
            case "rotate", [angle, x, y]:
                transform = transform.translate(x, y).rotate(math.radians(angle)).translate(-x, -y)
            case _:
                raise ValueError(f"Unsupported transform={attribute}")
    return transform


def trace_polylines(element: Element) -> list[list[Point]]:
    attributes = {name: value for name, value in element.items() if name != "transform"}
    builder = PathBuilder()
    builder.add_path_from_element(Element(element.tag, attributes))
    pen = PolylinePen()
    for path in builder.paths:
        parse_path(path, pen)
    return pen.polylines


def iterate_layers(
    element: Element, transform: Transform, inherited_style: dict[str, str]
) -> Iterator[Layer]:
    """Yield the fills and strokes of element and its descendants in painting order."""
    style = inherited_style | element.attrib
    transform = append_transforms(transform, element.get("transform", ""))
    xx, xy, yx, yy, dx, dy = transform

    def build_layer(geometry: Geometry, color: str) -> Layer:
        opacity = float(style.get("opacity", 1))
        return Layer(affine_transform(geometry, [xx, yx, xy, yy, dx, dy]), color, opacity)

    polylines = trace_polylines(element)
    polygons = [make_valid(Polygon(points)).buffer(0) for points in polylines if len(points) > 2]
    if polygons and style.get("fill", "none") != "none":
        yield build_layer(union_all(polygons), style["fill"])
    if polylines and style.get("stroke", "none") != "none":
        outline = MultiLineString(polylines).buffer(float(style["stroke-width"]) / 2)
        yield build_layer(outline, style["stroke"])
    for child in element:
        yield from iterate_layers(child, transform, style)
